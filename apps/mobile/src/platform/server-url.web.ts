/** A page talks to the server that served it. Only the development server needs the setting. */
export const builtServerUrl = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin;

export const serverUrlIsEditable: boolean = false;
