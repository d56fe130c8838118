import { LANGUAGES, SHARED_WORDS } from "@tow/rules";
import { StyleSheet } from "react-native";
import { useWords } from "../common/useWords.js";
import Button from "../ui/Button.js";
import Row from "../ui/Row.js";

/** Each other language, named for someone who cannot read this one, and the privacy policy. */
const PhoneLinks = ({ onChooseLanguage, onOpenPrivacyPolicy }) => {
  const words = useWords();
  return (
    <Row style={styles.centred}>
      {LANGUAGES.filter((language) => language !== words.language).map((language) => (
        <Button
          key={language}
          label={SHARED_WORDS[language].languageName}
          lang={language}
          icon="language"
          look="plain"
          size="small"
          onPress={() => onChooseLanguage(language)}
        />
      ))}
      {onOpenPrivacyPolicy && (
        <Button
          label={words.privacyPolicy}
          role="link"
          look="plain"
          size="small"
          onPress={onOpenPrivacyPolicy}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({ centred: { justifyContent: "center" } });

export default PhoneLinks;
