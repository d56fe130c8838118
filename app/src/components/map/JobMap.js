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
const MOST_PADDED_SHARE = 0.75;
const FIRST_SPAN = { latitudeDelta: 0.05, longitudeDelta: 0.05 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Android adds these up, and fits nothing if they exceed the map. So they shrink together. */
const shrinkToFit = (paddings, { width, height }) => {
  const shareOf = (length, start, end) => {
    const wanted = paddings.reduce((sum, padding) => sum + padding[start] + padding[end], 0);
    return Math.min(1, (MOST_PADDED_SHARE * length) / wanted);
  };
  const [across, down] = [shareOf(width, "left", "right"), shareOf(height, "top", "bottom")];
  return paddings.map(({ top, right, bottom, left }) => ({
    top: Math.floor(top * down),
    right: Math.floor(right * across),
    bottom: Math.floor(bottom * down),
    left: Math.floor(left * across),
  }));
};

const JobMap = ({ stops, truck, route, padding, fitKey }) => {
  const colors = useColors();
  const words = useWords();
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [mapPadding, edgePadding] = shrinkToFit([padding, PIN_ROOM], size);
  const canFit = isReady && size.height > 0;
  const line = useMemo(() => route.map(toCoordinate), [route]);
  const mapStyle = useMemo(() => mapStyleOf(colors), [colors]);

  const fit = useEffectEvent(() => {
    const places = [...stops, ...(truck ? [truck] : [])].map(toCoordinate);
    map.current?.fitToCoordinates([...places, ...line], { edgePadding });
  });
  useEffect(() => {
    if (canFit) fit();
  }, [canFit, fitKey]);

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
      initialRegion={{ ...toCoordinate(stops[0]), ...FIRST_SPAN }}
      mapPadding={mapPadding}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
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
