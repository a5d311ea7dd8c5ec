import 'expo-router/entry';
// The system may start the app for its background check alone, and then the
// router loads no route. The wiring defines that check, and opens the stores.
import './wiring';

import { loadFonts } from '@/core/shell/app-shell';

loadFonts();
