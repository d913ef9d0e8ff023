import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useErrorText } from '../../i18n';
import { photoFiles } from '../../platform/photo-files';
import { FieldError } from '../../ui';
import { ADDING_PHOTOS, PhotoField, uploadPhoto } from '../photos';
import { useCampaignText } from './texts';

/** Uploads at once, so that a draft holds only the key. */
export function CoverField({
  value,
  onChange,
}: {
  value: string | null;
  onChange(key: string | null): void;
}): ReactNode {
  const t = useCampaignText();
  const errorText = useErrorText();
  const upload = useMutation({
    mutationKey: ADDING_PHOTOS,
    mutationFn: (file: string) => uploadPhoto(file).finally(() => photoFiles.remove(file)),
    onSuccess: (key) => onChange(key),
  });
  const stored = value ? [{ key: value }] : [];
  return (
    <>
      <PhotoField
        label={t('cover')}
        max={1}
        missing={false}
        sending={upload.isPending}
        photos={upload.isPending ? [{ file: upload.variables }] : stored}
        onChange={([photo]) => (photo?.file ? upload.mutate(photo.file) : onChange(null))}
      />
      <FieldError message={upload.error ? errorText(upload.error) : undefined} />
    </>
  );
}
