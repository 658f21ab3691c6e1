import { Command } from 'commander';
import { simulate } from './simulate';

const options = new Command('npm run simulate --')
  .description('Plays seeded storms of refuels and faults, and audits the money')
  .option('--refuels <count>', 'play seeds until this many refuels have run', Number, 10_000)
  .option('--seed <number>', 'the first seed', Number, 1)
  .option('--trail <session>', 'print what happened to this session of the first seed')
  .parse()
  .opts<{ refuels: number; seed: number; trail?: string }>();

if (options.trail) {
  console.log((await simulate(options.seed)).trailOf(options.trail).join('\n'));
} else {
  const totals = { refuels: 0, crashes: 0, violations: 0 };
  const tally = new Map<string, number>();
  let seed = options.seed;
  for (; totals.refuels < options.refuels; seed += 1) {
    const run = await simulate(seed);
    for (const violation of run.violations) console.log(`seed ${seed}: ${violation}`);
    for (const [label, count] of run.tally) tally.set(label, (tally.get(label) ?? 0) + count);
    totals.refuels += run.refuels;
    totals.crashes += run.crashes;
    totals.violations += run.violations.length;
  }
  for (const [label, count] of [...tally].sort()) console.log(`${String(count).padStart(8)}  ${label}`);
  console.log(
    `Seeds ${options.seed} to ${seed - 1}: ${totals.refuels} refuels, ${totals.crashes} crashes, ${totals.violations} violations`,
  );
  process.exitCode = totals.violations > 0 ? 1 : 0;
}
