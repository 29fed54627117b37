/** The server that serves the website also serves the API. */
export const API_ADDRESS = '';
