import type { OneDriveConfig } from '@sop/client';
import { openAuthSessionAsync } from 'expo-web-browser';
import { ONEDRIVE_REDIRECT_URI } from '../services/onedrive-redirect';

async function openAuthSession(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, ONEDRIVE_REDIRECT_URI);
  return result.type === 'success' ? result.url : null;
}

export function createOneDriveConfig(): OneDriveConfig | null {
  // Expo inlines the value when it bundles the app.
  const clientId = process.env.EXPO_PUBLIC_MICROSOFT_CLIENT_ID;
  if (!clientId) return null;
  return {
    clientId,
    // "common" admits both personal accounts and work or school accounts.
    authorityUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0',
    graphUrl: 'https://graph.microsoft.com/v1.0',
    redirectUri: ONEDRIVE_REDIRECT_URI,
    openAuthSession,
  };
}
