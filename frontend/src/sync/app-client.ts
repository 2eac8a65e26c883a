import { createHttpApi } from '../api/http-api';
import { liveSocket } from '../api/live';
import { watchNetwork } from '../platform/connectivity';
import { watchForeground } from '../platform/foreground';
import { newId } from '../platform/ids';
import { phoneLocale } from '../platform/phone-settings';
import { serverAddress } from '../platform/server-address';
import { storage } from '../platform/storage';
import { tokenStore } from '../platform/token-store';
import { Client } from './client';
import { systemClock } from './surroundings';

let client: Client | undefined;

/** The one client on this phone's own storage, for the app and its background tasks alike. */
export function appClient(): Client {
  return (client ??= new Client({
    api: createHttpApi({ address: serverAddress }),
    connectLive: liveSocket(serverAddress),
    storage,
    tokens: tokenStore,
    watchNetwork,
    watchForeground,
    clock: systemClock,
    random: Math.random,
    newId,
    phoneLocale,
  }));
}
