import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** However a job became ours (an accept, a launch, a lost answer), the driver lands on it. */
export const useOpenActiveJob = (jobId) => {
  const navigation = useNavigation();
  useEffect(() => {
    if (!jobId) return undefined;
    // The navigator gains the job's routes in this same render, and knows them only after it.
    const timer = setTimeout(() => {
      const [home] = navigation.getState().routes;
      navigation.reset({ index: 1, routes: [home, { name: "ActiveJob" }] });
    });
    return () => clearTimeout(timer);
  }, [jobId, navigation]);
};
