import { runScript } from './stack/lifecycle';
import { exportWebBuild } from './stack/webBuild';

runScript(exportWebBuild);
