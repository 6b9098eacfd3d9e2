import { registerRootComponent } from 'expo';

import { prepareBrowser } from './browser-support';
import { DevShell } from './panel/dev-shell';
import { startSimulator } from './simulator';

prepareBrowser();
void startSimulator();
registerRootComponent(DevShell);
