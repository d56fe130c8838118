const PATHS = {
  alert: "M12 3 2 21h20zM12 10v5M12 18v.01",
  check: "m4 13 5 5L20 7",
  clock: "M12 3a9 9 0 1 0 .01 0zM12 7v5l3 3",
  cross: "m5 5 14 14M19 5 5 19",
  pause: "M8 5v14M16 5v14",
  moving: "M4 12h16M13 5l7 7-7 7",
};

const Icon = ({ name }) => (
  <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d={PATHS[name]} />
  </svg>
);

export default Icon;
