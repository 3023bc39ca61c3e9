import { tokenize } from 'linkifyjs';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, Text } from 'react-native';

import { colors } from '../../constants/theme';
import { showErrorToast } from '../../services/toastService';
import { AppText, type AppTextProps } from './AppText';

type LinkedTextProps = Omit<AppTextProps, 'children'> & { text: string };

const WEB_URL_PATTERN = /^https?:\/\//i;

/** Renders user-written text. Only http and https URLs become links. */
export function LinkedText({ text, ...textProps }: LinkedTextProps) {
  const { t } = useTranslation();

  function openUrl(url: string) {
    Linking.openURL(url).catch(() => showErrorToast(t('common.linkFailed')));
  }

  return (
    <AppText {...textProps}>
      {tokenize(text).map((token, index) => {
        const url = token.toHref('https');
        if (!token.isLink || !WEB_URL_PATTERN.test(url)) return token.toString();
        return (
          <Text key={index} role="link" onPress={() => openUrl(url)} style={styles.link}>
            {token.toString()}
          </Text>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { color: colors.info, textDecorationLine: 'underline' },
});
