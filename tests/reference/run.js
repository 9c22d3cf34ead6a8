// Runs outside matches with known answers through the app's own rules, live match and stats.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { checkCareer } from './careers';
import { checkTourMatch, checkTourServes, checkUmpiredMatch } from './matches';

const folder = process.env.REFERENCE_DATA ?? '../shared/data';
const KINDS = {
  'tour-matches.jsonl': checkTourMatch,
  'tour-serves.jsonl': checkTourServes,
  'umpired-matches.jsonl': checkUmpiredMatch,
};
const SHOWN_MISMATCHES = 10;

const files = existsSync(folder) ? readdirSync(folder, { recursive: true }).sort() : [];
const read = (file) => readFileSync(path.join(folder, file), 'utf8');
let [passed, failed] = [0, 0];

/** Each case throws on a mismatch, and otherwise returns what it counted. */
function report(file, cases) {
  const totals = {};
  let mismatches = 0;
  cases.forEach((check, index) => {
    try {
      for (const [what, amount] of Object.entries(check())) totals[what] = (totals[what] ?? 0) + amount;
    } catch (error) {
      if (++mismatches <= SHOWN_MISMATCHES) console.error(`${file} #${index + 1}: ${error.message}`);
    }
  });
  const counts = Object.entries(totals).map(([what, amount]) => `${amount} ${what}`);
  console.log(`${file}: ${[...counts, `${mismatches} mismatches`].join(', ')}`);
  passed += cases.length - mismatches;
  failed += mismatches;
}

for (const file of files) {
  const check = KINDS[path.basename(file)];
  if (check) {
    const lines = read(file)
      .split('\n')
      .filter((line) => line.trim());
    report(
      file,
      lines.map((line) => () => check(JSON.parse(line))),
    );
  } else if (file.endsWith('.backup.json')) {
    const stats = file.replace(/backup\.json$/, 'stats.json');
    report(file, [() => checkCareer(read(file), files.includes(stats) ? JSON.parse(read(stats)) : null)]);
  }
}

if (passed + failed === 0) console.error(`No reference data in ${folder}. Set REFERENCE_DATA to its folder.`);
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 || passed === 0 ? 1 : 0;
