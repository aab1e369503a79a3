import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Resolves when the share sheet closes. On Android the receiver may read the file later. */
  shareArchive: (uri, dialogTitle) =>
    shareAsync(uri, { dialogTitle, mimeType: 'application/zip', UTI: 'public.zip-archive' }),
};
