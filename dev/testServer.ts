import { createTemporaryDatabase } from './database';
import { runScript } from './environment';
import { runGo } from './go';

runScript(async () => {
  // Reports an unusable DATABASE_URL once, instead of once per test.
  const database = await createTemporaryDatabase();
  await database.drop();
  runGo(['test', '-race', '-count=1', './...']);
});
