import type { LaunchOptions } from '@playwright/test';

import { findChromium } from './prerequisites';

/** The resolver rule blocks every host but loopback. */
export function getChromiumLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      // Each new window would otherwise start renderers for its address bar, which costs a CPU second.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI,PreloadTopChromeWebUI,SpareRendererForSitePerProcess,MediaRouter,OptimizationHints,PaintHolding,Translate',
      '--use-fake-device-for-media-stream',
      ...extraArgs,
    ],
  };
}
