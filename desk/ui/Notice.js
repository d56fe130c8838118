import Icon from "./Icon.js";

const Notice = ({ action, children }) => (
  <div className="notice">
    <Icon name="alert" />
    <p>{children}</p>
    {action}
  </div>
);

export default Notice;
