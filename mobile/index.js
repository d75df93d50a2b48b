/** The production entry. The server's address is fixed when the app is built. */
import { launch } from './app/launch';

launch({ apiUrl: process.env.EXPO_PUBLIC_API_URL });
