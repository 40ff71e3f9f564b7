import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';

/** A link that has just been made, which is the one time that it can be shown. */
export function FreshLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(false);
  const [noApp, setNoApp] = useState(false);
  // An https link would import the events once. A webcal link subscribes to them.
  const subscribe = (): Promise<unknown> =>
    openURL(url.replace(/^https?/, 'webcal')).catch(() => setNoApp(true));

  return (
    <>
      <Notice
        tone="done"
        icon={TickCircle}
        title={t('calendar.feed.ready')}
        message={t('calendar.feed.howTo')}
      />
      <Text variant="caption" size={12} selectable>
        {url}
      </Text>
      {noApp ? (
        <Notice message={t('calendar.feed.noApp')} />
      ) : (
        <Button icon={CalendarAdd} label={t('calendar.feed.open')} onPress={subscribe} />
      )}
      <Button
        variant="soft"
        icon={copied ? TickCircle : Copy}
        label={t(copied ? 'calendar.feed.copied' : 'calendar.feed.copy')}
        onPress={() => setStringAsync(url).then(setCopied)}
      />
    </>
  );
}
