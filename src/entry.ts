import 'expo-router/entry';

import { loadFonts } from '@/core/shell/app-shell';

import { openStores } from './wiring';

// This also evaluates the wiring, which defines the background check: the
// system may start the app for that alone, and then the router loads no route.
openStores();
loadFonts();
