import { useLocales } from 'expo-localization';
import { isSupportedCountry } from 'libphonenumber-js/max';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { getCountry } from './countries';
import { createPhoneMask, getTypedCountry } from './phoneMask';
import { hasRefusalReason } from '../../domain/errors';
import { normalizePhoneNumber } from '../../domain/phoneNumber';
import { useCallable } from '../backend/useCallable';
import { AppText } from '../components/AppText';
import { ArtworkScreen } from '../components/ArtworkScreen';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Row } from '../components/layout';
import { TextField } from '../components/TextField';
import { Touchable } from '../components/Touchable';
import { getErrorText, getReasonText } from '../errors/getErrorText';
import type { ScreenProps } from '../navigation/routes';

interface PhoneEntryScreenProps extends ScreenProps<'PhoneEntry'> {
  isInvited: boolean;
}

export function PhoneEntryScreen(props: PhoneEntryScreenProps): ReactNode {
  const { navigation, route, isInvited } = props;
  const [text, setText] = useState('');
  const [invalidText, setInvalidText] = useState<string>();
  const codeRequest = useCallable('requestCode');

  const regionCode = useLocales()[0].regionCode ?? '';
  const chosenCountry =
    route.params?.country ?? (isSupportedCountry(regionCode) ? regionCode : 'US');
  const country = getCountry(getTypedCountry(text) ?? chosenCountry);

  function changeText(newText: string): void {
    setText(newText);
    setInvalidText(undefined);
    if (codeRequest.isError) codeRequest.reset();
  }

  function requestCode(): void {
    if (codeRequest.isPending) return;
    const result = normalizePhoneNumber(text, chosenCountry);
    if (!result.isValid) return setInvalidText(getReasonText(result.reason));
    const { phone } = result;
    // On Android, the next screen cannot avoid a keyboard that was open before it mounted.
    Keyboard.dismiss();
    codeRequest.mutate({ phone }, { onSuccess: () => navigation.navigate('CodeEntry', { phone }) });
  }

  return (
    <ArtworkScreen
      title={isInvited ? 'You’re invited' : 'See when everyone will be here'}
      message={
        isInvited
          ? 'Confirm the number that got the invitation to open it.'
          : 'We’ll text you a code. No password needed.'
      }
      footer={
        <Button
          label={hasRefusalReason(codeRequest.error, 'unreachable') ? 'Try again' : 'Send code'}
          isBusy={codeRequest.isPending}
          onPress={requestCode}
        />
      }
    >
      <TextField
        label="Phone number"
        keyboardType="phone-pad"
        autoComplete="tel"
        mask={(maskedText = '') => createPhoneMask(maskedText, chosenCountry)}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={requestCode}
        errorText={invalidText ?? getErrorText(codeRequest.error)}
        leading={
          <Touchable
            label={`Country: ${country.name}, ${country.callingCode}`}
            onPress={() => navigation.navigate('CountryPicker')}
          >
            <Row gap={4}>
              <AppText variant="heading">{country.flag}</AppText>
              <Icon name="chevron-down" size={14} />
              {!text.startsWith('+') && <AppText>{country.callingCode}</AppText>}
            </Row>
          </Touchable>
        }
      />
      <Button
        label="How Nearly handles your data"
        variant="plain"
        icon="shield-checkmark"
        isCompact
        onPress={() => navigation.navigate('Privacy')}
      />
    </ArtworkScreen>
  );
}
