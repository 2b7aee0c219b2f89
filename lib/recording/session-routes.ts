/** The screen that records each protocol, and the one that opens when it is finished. */
export const SESSION_ROUTES = {
  manual: { recording: 'ManualSession', result: 'SessionResult' },
  smart: { recording: 'SmartSession', result: 'SmartReport' },
} as const;
