import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button, IconButton, ListGroup, ListRow, Sheet, Text, TextField } from '@/components';
import { wifiSsidsSchema } from '@/domain/siteForm';
import { useReadCurrentSsid } from '@/hooks/permissions';
import { useLocalization } from '@/locales/LocalizationContext';

import { type SiteFormProps, useFormatSiteError } from './siteForm';
import { ReadingError } from '../permissions/ReadingError';

export function WifiField({ form }: SiteFormProps): ReactElement {
  const { t } = useLocalization();
  const formatError = useFormatSiteError();
  const readSsid = useReadCurrentSsid();
  const { field } = useController({ control: form.control, name: 'wifiSsids' });
  const [isOpen, setIsOpen] = useState(false);
  const [typedSsid, setTypedSsid] = useState('');
  const [errorCode, setErrorCode] = useState<string>();
  const ssids = field.value;
  const hasTypedSsid = typedSsid.trim() !== '';
  const summary =
    ssids.length > 1 ? t('sites.list.networkCount', { count: ssids.length }) : ssids[0];

  /** Returns whether `ssid` was valid. */
  function addSsid(ssid: string): boolean {
    const result = wifiSsidsSchema.safeParse([...form.getValues('wifiSsids'), ssid]);
    setErrorCode(result.error?.issues[0]?.message);
    if (result.success) field.onChange(result.data);
    return result.success;
  }

  function addTypedSsid(): boolean {
    readSsid.reset();
    const isAdded = addSsid(typedSsid);
    if (isAdded) setTypedSsid('');
    return isAdded;
  }

  function removeSsid(ssid: string): void {
    setErrorCode(undefined);
    field.onChange(ssids.filter((other) => other !== ssid));
  }

  function closeSheet(): void {
    // A name that was typed but not yet added would otherwise be lost.
    if (hasTypedSsid && !addTypedSsid()) return;
    readSsid.reset();
    setErrorCode(undefined);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="wifi"
        tone="info"
        title={t('sites.wifi.title')}
        value={summary ?? t('sites.wifi.none')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('sites.wifi.title')}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <Text tone="secondary">{t('sites.wifi.body')}</Text>
        {ssids.length > 0 && (
          <ListGroup>
            {ssids.map((ssid) => (
              <ListRow
                key={ssid}
                icon="wifi"
                tone="info"
                title={ssid}
                trailing={
                  <IconButton
                    variant="plain"
                    icon="trash-outline"
                    tone="danger"
                    label={t('sites.wifi.remove', { name: ssid })}
                    onPress={() => removeSsid(ssid)}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
        <Button
          variant="tinted"
          icon="wifi"
          label={t('sites.wifi.addCurrent')}
          loading={readSsid.isPending}
          onPress={() => readSsid.mutate(undefined, { onSuccess: addSsid })}
        />
        <ReadingError error={readSsid.error} />
        <TextField
          label={t('sites.wifi.name')}
          hint={t('sites.wifi.nameHint')}
          error={errorCode && formatError(errorCode)}
          value={typedSsid}
          onChangeText={(text) => {
            setTypedSsid(text);
            setErrorCode(undefined);
          }}
          onSubmitEditing={addTypedSsid}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        {hasTypedSsid && (
          <Button variant="tinted" icon="add" label={t('common.add')} onPress={addTypedSsid} />
        )}
      </Sheet>
    </>
  );
}
