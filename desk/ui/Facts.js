/** `facts` are `[name, value]` pairs. Those with no value are left out. */
const Facts = ({ facts, className = "stack" }) => (
  <dl className={className}>
    {facts
      .filter(([, value]) => value)
      .map(([name, value]) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd className="typed">{value}</dd>
        </div>
      ))}
  </dl>
);

export default Facts;
