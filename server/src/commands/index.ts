interface Command {
  usage: string;
  summary: string;
  /** A command fails by throwing: its message is printed as one line, and the exit code is 1. */
  load: () => Promise<{run: (args: string[]) => Promise<void>}>;
}

export const commands: Record<string, Command> = {
  serve: {
    usage: '[--port N] [--host H] [--data DIR] [--demo]',
    summary:
      'Runs the server and the web app; with --demo, on throw-away examples.',
    load: () => import('./serve'),
  },
  analyse: {
    usage:
      'FILE [--wind DEG | --wind-near DEG] [--sail N] [--clock CLOCK] [--json]',
    summary:
      'Analyses a GPX, KML, TCX, FIT, VKX, CSV or NMEA track, as the app does.',
    load: () => import('./analyse'),
  },
  compare: {
    usage:
      'FILE FILE… [--against FILE] [--wind DEG | --wind-near DEG] [--json]',
    summary:
      'Compares boats of one day: one wind, the races, and who gained where.',
    load: () => import('./compare'),
  },
  chart: {
    usage: 'add CELL.000… [--data DIR]',
    summary: 'Adds official S-57 cells, with their depths, buoys and lights.',
    load: () => import('./chart'),
  },
  'give-club': {
    usage: 'CLUB ACCOUNT [--data DIR]',
    summary: 'Makes an account (email or id) an admin of a club (name or id).',
    load: () => import('./giveClub'),
  },
  'reset-password': {
    usage: 'EMAIL [--data DIR]',
    summary: 'Prints a link with which a sailor can choose a new password.',
    load: () => import('./resetPassword'),
  },
  reports: {
    usage: '[--dismiss ID] [--data DIR]',
    summary:
      'Lists the open reports of posts, comments and sailors, or closes one.',
    load: () => import('./reports'),
  },
  remove: {
    usage: 'post|comment|sail|profile|account ID [--data DIR]',
    summary:
      "Removes a post, a comment, a sail, a sailor's name and photo, or a whole account.",
    load: () => import('./remove'),
  },
  backup: {
    usage: 'FOLDER [--data DIR]',
    summary: 'Copies the database, photos and charts, while the server runs.',
    load: () => import('./backup'),
  },
  restore: {
    usage: 'FOLDER [--data DIR] [--current]',
    summary:
      'Fills a new data folder, or an empty PostgreSQL, from a backup; --current if nothing has changed since.',
    load: () => import('./restore'),
  },
};
