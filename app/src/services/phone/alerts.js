import {
  AndroidAudioUsage,
  AndroidImportance,
  dismissNotificationAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { wordsFor } from "../../words/index.js";
import { isIos } from "./host";

const OFFER = { channelId: "offers", sound: "offer.wav" };
const MESSAGE = { channelId: "messages", sound: true };

const makeChannels = async (language) => {
  if (isIos) return;
  const { offersChannel, dispatchChannel } = wordsFor(language).phone;
  const urgent = { importance: AndroidImportance.MAX, enableVibrate: true };
  await setNotificationChannelAsync(OFFER.channelId, {
    ...urgent,
    name: offersChannel,
    sound: OFFER.sound,
    // An alarm is heard on a phone that is set to silent.
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 600, 800, 600, 800, 600],
  });
  await setNotificationChannelAsync(MESSAGE.channelId, { ...urgent, name: dispatchChannel });
};

/** A driver can allow the app's notifications and still switch off, or silence, those of offers. */
const areOffersSilenced = async ({ ios }) => {
  if (isIos) return ios.allowsSound === false;
  const channel = await getNotificationChannelAsync(OFFER.channelId);
  return channel?.importance < AndroidImportance.DEFAULT;
};

export const alerts = {
  readAccess: async () => {
    const permission = await getPermissionsAsync();
    // Android's status is "denied" even before it has asked.
    if (!permission.granted) return permission.canAskAgain ? "undetermined" : "denied";
    return (await areOffersSilenced(permission)) ? "denied" : "granted";
  },

  requestAccess: async (language) => {
    // Android shows no prompt until a channel exists.
    await makeChannels(language);
    await requestPermissionsAsync();
  },

  show: async ({ id, title, body, isOffer }, language) => {
    // After an update, the first alert may come before the app has been opened.
    await makeChannels(language);
    const { channelId, sound } = isOffer ? OFFER : MESSAGE;
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound, interruptionLevel: "timeSensitive" },
      trigger: { channelId },
    });
  },

  dismiss: (id) => dismissNotificationAsync(id),
};
