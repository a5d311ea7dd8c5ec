import { Command, Option } from 'commander';

import { toHours, toInstant, toMarket, toPlace, toPort } from './options';
import { fail, oneLine, watchOutput } from './terminal';
import { setV8Flags } from './v8-flags';
import { version } from './version';

// Each command is loaded when it is run, so none pays for another's libraries.

const program = new Command('train-timetable-map')
  .description('Serves the train map, and answers questions about a GTFS feed.')
  .version(version)
  .configureOutput({
    outputError: (text, write) => write(`${oneLine(text)}\n`),
  });

function query(name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .requiredOption('--feed <path>', 'a GTFS zip, or an unzipped folder')
    .option('--market <code>', "read it by that market's rules", toMarket)
    .option('--realtime <file>', 'GTFS-Realtime TripUpdates (.pb)')
    .option(
      '--rail <file>',
      'rail lines to route on (.osm.pbf, .geojson or .geojson.gz)'
    )
    .option('--at <instant>', 'an ISO 8601 instant (default: now)', toInstant)
    .option('--json', 'print JSON');
}

program
  .command('serve')
  .description('serve the web app and its feeds on loopback')
  .option('--port <number>', 'the port (default: 8080)', toPort)
  .option('--sample', 'serve the sample timetable for the US')
  .action(async (options) => (await import('./commands/serve')).serve(options));

query('check', 'import a feed and report what it holds').action(
  async (options) => (await import('./commands/check')).check(options)
);

query('positions', 'list the runs under way').action(async (options) =>
  (await import('./commands/positions')).positions(options)
);

query('board', "list a station's departures or arrivals")
  .requiredOption('--station <id>', "the station's id, code or name")
  .option('--arrivals', 'list arrivals')
  .option('--through', 'add the trains that run through without stopping')
  .option(
    '--calls-at <id>',
    'only trains that go on to, or come from, this station'
  )
  .option(
    '--kind <kinds...>',
    'only these kinds of train, such as IC or regional'
  )
  .option('--hours <number>', 'how far to look ahead', toHours, 24)
  .action(async (options) => (await import('./commands/board')).board(options));

query('connections', 'find up to 8 connections with at most one change')
  .requiredOption('--from <id>', "the first station's id, code or name")
  .requiredOption('--to <id>', "the last station's id, code or name")
  .option('--arrive-by', 'read --at as the latest arrival')
  .option('--in-parts', 'find journeys of two connections instead')
  .action(async (options) =>
    (await import('./commands/connections')).connections(options)
  );

query('passing', 'list the trains that pass a spot on the track')
  .requiredOption(
    '--near <lat,lon>',
    'a place within 2 km of the track',
    toPlace
  )
  .option('--hours <number>', 'how far to look ahead', toHours, 24)
  .action(async (options) =>
    (await import('./commands/passing')).passing(options)
  );

query('search', 'find stations or trains')
  .argument('<text>', 'at least two characters')
  .addOption(
    new Option('--by <kind>', 'what the text names')
      .choices(['station', 'number', 'route'])
      .makeOptionMandatory()
  )
  .action(async (text, options) =>
    (await import('./commands/search')).search(text, options)
  );

program
  .command('mirror')
  .description('write small rail-only GTFS zips, with track, for a static host')
  .requiredOption('--out <dir>', 'the folder to write <CODE>.zip into')
  .option('--market <code>', 'only that market', toMarket)
  .option(
    '--rail <file>',
    'rail lines to route on (.osm.pbf, .geojson or .geojson.gz)'
  )
  .option('--json', 'print JSON')
  .action(async (options) =>
    (await import('./commands/mirror')).mirror(options)
  );

program
  .command('rail')
  .description('get and pack the surveyed rail lines, and say which are in use')
  .option('--refresh', 'get them again, even if some are kept')
  .option('--json', 'print JSON')
  .action(async (options) => (await import('./commands/rail')).rail(options));

program
  .command('devices')
  .description('run the device registry')
  .requiredOption('--port <number>', 'the port', toPort)
  .requiredOption('--db <file>', 'its SQLite file, created if missing')
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .option(
    '--allow-host <names...>',
    'host names to answer to, besides loopback'
  )
  .action(async (options) =>
    (await import('./commands/devices')).devices(options)
  );

setV8Flags();
watchOutput();
program.parseAsync().catch((error: Error) => fail(error.message));
