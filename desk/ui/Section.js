import { useId } from "react";

/** A titled region. `action` stands beside the title. */
const Section = ({ title, heading: Heading = "h3", action, children }) => {
  const id = useId();
  return (
    <section className="stack" aria-labelledby={id}>
      <div className="row spread">
        <Heading id={id}>{title}</Heading>
        {action}
      </div>
      {children}
    </section>
  );
};

export default Section;
