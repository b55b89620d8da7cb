/** The server's address from the build's settings. Welcome can replace it. */
export const builtServerUrl = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ?? '';

export const serverUrlIsEditable: boolean = true;
