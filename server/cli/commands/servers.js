export function addCommands(program) {
  for (const [name, description, start] of [
    ['serve', 'Run the live city, creating its database on the first start', 'startLive'],
    ['demo', 'Run a sample neighbourhood with stand-in money', 'startDemo'],
  ]) {
    program
      .command(name)
      .description(description)
      .option('--api-only', 'Leave out the web app')
      // Loaded here, so that the help does not wait for the web server and the mailer.
      .action(async (options) => (await import('../start.js'))[start](options));
  }
}
