// The server serves the web app itself, and answers no other origin.
export const serverAddress: string = location.origin;
