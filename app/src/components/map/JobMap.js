import Constants from "expo-constants";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, PROVIDER_GOOGLE, Polyline } from "react-native-maps";
import { BORDER, SPACE, TARGET, useColors } from "../../theme.js";
import TruckArt from "../cards/TruckArt.js";
import { useWords } from "../common/useWords.js";
import { mapStyleOf } from "./mapStyle.js";
import StopPin from "./StopPin.js";

const hasKey = Boolean(Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS]);

/** Android crashes if a map is mounted with no key. iOS then has a map of its own. */
export const canShowMap = hasKey || Platform.OS === "ios";

const PIN_ROOM = { top: TARGET.row, right: TARGET.least, bottom: SPACE.l, left: TARGET.least };
const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const JobMap = ({ stops, truck, route, padding, fitKey }) => {
  const colors = useColors();
  const words = useWords();
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const line = useMemo(() => route.map(toCoordinate), [route]);
  const mapStyle = useMemo(() => mapStyleOf(colors), [colors]);

  const fit = useEffectEvent(() => {
    const places = [...stops, ...(truck ? [truck] : [])].map(toCoordinate);
    map.current?.fitToCoordinates([...places, ...line], { edgePadding: PIN_ROOM });
  });
  useEffect(() => {
    if (isReady) fit();
  }, [isReady, fitKey]);

  // Google turns a marker itself; the iOS map only shows the view that it is given.
  const heading = truck?.heading ?? 0;
  const turned = hasKey ? null : { transform: [{ rotate: `${heading}deg` }] };

  return (
    <MapView
      ref={map}
      aria-label={words.job.map}
      style={StyleSheet.absoluteFill}
      provider={hasKey ? PROVIDER_GOOGLE : undefined}
      customMapStyle={mapStyle}
      mapPadding={padding}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
    >
      {line.length > 1 && (
        <>
          <Polyline
            coordinates={line}
            strokeColor={colors.routeCasing}
            strokeWidth={BORDER.route + BORDER.control}
          />
          <Polyline
            coordinates={line}
            strokeColor={colors.brand}
            strokeWidth={BORDER.route}
            zIndex={1}
          />
        </>
      )}
      {stops.map((stop) => (
        <Marker
          key={stop.kind}
          coordinate={toCoordinate(stop)}
          centerOffset={{ x: 0, y: -TARGET.row / 2 }}
        >
          <StopPin stop={stop} />
        </Marker>
      ))}
      {truck && (
        <Marker
          flat
          coordinate={toCoordinate(truck)}
          anchor={{ x: 0.5, y: 0.5 }}
          rotation={heading}
          zIndex={2}
        >
          <View style={turned}>
            <TruckArt kind="above" size={TARGET.least} color="text" behind="page" />
          </View>
        </Marker>
      )}
    </MapView>
  );
};

export default JobMap;
