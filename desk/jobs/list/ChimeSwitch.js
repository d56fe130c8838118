import { useState } from "react";
import { isChimeOn, maySound, playChime, setChimeOn } from "../../chime.js";
import { useNow } from "../../store/selectors.js";
import { useWords } from "../../words/useWords.js";

const ChimeSwitch = () => {
  const words = useWords();
  const [isOn, setOn] = useState(isChimeOn);
  // No event says that the page may now make a sound.
  useNow();

  const onChange = ({ target }) => {
    setChimeOn(target.checked);
    setOn(target.checked);
    playChime();
  };

  return (
    <label className="choice chime">
      <input type="checkbox" role="switch" checked={isOn} onChange={onChange} />
      <span>
        {words.list.chime}
        {isOn && !maySound() && <small className="muted"> {words.list.chimeWaits}</small>}
      </span>
    </label>
  );
};

export default ChimeSwitch;
