// Takes away each thing that the server depends on, in each way that it can go, and brings it back.
import { databaseOutages } from './outages/database.js';
import { diskOutages, s3Outages } from './outages/files.js';
import { mailOutages } from './outages/mail.js';
import { embeddedModelOutages, modelServerOutages } from './outages/model.js';
import { fault, isChosen, trial } from './support/trial.js';

const PARTS = {
  database: databaseOutages,
  mail: mailOutages,
  s3: s3Outages,
  disk: diskOutages,
  'model server': modelServerOutages,
  'embedded model': embeddedModelOutages,
};

await trial(async () => {
  // Each has a server of its own, and spends most of its time waiting.
  await Promise.all(
    Object.entries(PARTS)
      .filter(([name]) => isChosen(name))
      .map(([name, part]) => part().catch((error) => fault(`${name}: ${error.message}`))),
  );
  return 'Each service went away and came back.';
});
