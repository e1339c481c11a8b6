/** It must equal the redirect URI of the app's registration, and start with the scheme in app.json. */
export const ONEDRIVE_REDIRECT_URI = 'sopbuilder://onedrive-auth';
