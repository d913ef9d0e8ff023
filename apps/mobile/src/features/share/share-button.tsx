import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Platform, Share } from 'react-native';
import { serverUrl } from '../../api';
import { Button, IconButton, Sheet, Text, TextField } from '../../ui';
import { useText } from './texts';

export function shareUrl(path: string): string {
  return `${serverUrl()}/share/${path}`;
}

/** For a browser that has no share sheet. On plain HTTP it has no clipboard either. */
function LinkSheet({ url, onClose }: { url: string; onClose(): void }): ReactNode {
  const t = useText();
  const copying = useMutation({ mutationFn: () => navigator.clipboard.writeText(url) });
  return (
    <Sheet title={t('share')} onClose={onClose}>
      <Text color="muted">{t('hint')}</Text>
      <TextField label={t('link')} value={url} selectTextOnFocus />
      {navigator.clipboard && (
        <Button
          icon={copying.isSuccess ? 'check' : undefined}
          label={t(copying.isSuccess ? 'copied' : 'copy')}
          onPress={() => copying.mutate()}
        />
      )}
    </Sheet>
  );
}

export function ShareButton({ path }: { path: string }): ReactNode {
  const t = useText();
  const [showsLink, setShowsLink] = useState(false);
  const url = shareUrl(path);
  // Android shares only a message. A browser rejects when the user closes its sheet.
  const share = (): unknown =>
    Share.share(Platform.OS === 'android' ? { message: url } : { url }).catch((error: Error) =>
      setShowsLink(error.name !== 'AbortError'),
    );
  return (
    <>
      <IconButton icon="share" label={t('share')} onPress={share} />
      {showsLink && <LinkSheet url={url} onClose={() => setShowsLink(false)} />}
    </>
  );
}
