import { Platform, Share } from "react-native";

export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

export const isSecure = true;

/** A phone runs one copy of the app, so its storage is always ours. */
export const claimStorage = async () => {};

export const shareText = ({ title, text }) => Share.share({ title, message: text });

export const isIos = Platform.OS === "ios";
export const isApple = isIos;
