import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectWaybills } from "../../store/selectors/index.js";

export const useWaybill = (job, waybillId) => {
  const navigation = useNavigation();
  const stored = useSelector((state) =>
    selectWaybills(state, job.id).find(({ id }) => id === waybillId),
  );
  const [waybill] = useState(stored);
  const [view, setView] = useState({});
  const fail = (openElsewhere = null) => setView({ hasFailed: true, openElsewhere });

  useEffect(() => {
    driverApp.openWaybill(waybill).then(
      (file) => (file ? setView({ file }) : fail()),
      () => fail(),
    );
  }, [waybill]);

  const { file, hasFailed } = view;
  const openElsewhere = view.openElsewhere && (() => view.openElsewhere().catch(() => fail()));

  return {
    state: { waybill, file, hasFailed },
    actions: { fail, openElsewhere, back: navigation.goBack },
  };
};
