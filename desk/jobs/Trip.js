import Section from "../ui/Section.js";

const Trip = ({ job }) => {
  const facts = [
    ["Pickup", job.pickupAddress],
    ["Drop-off", job.dropAddress],
    ["Vehicle", job.vehicleDesc],
    ["Notes", job.notes],
    ["Cancelled because", job.cancelReason],
  ].filter(([, value]) => value);
  return (
    <Section title="Trip">
      <dl className="stack">
        {facts.map(([name, value]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd className="typed">{value}</dd>
          </div>
        ))}
      </dl>
    </Section>
  );
};

export default Trip;
