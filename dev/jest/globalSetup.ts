import { buildProductionServer } from '../harness/productionServer';
import { createTemplateDatabase } from '../harness/templateDatabase';

export default async function setUpNodeTests(): Promise<void> {
  buildProductionServer();
  await createTemplateDatabase();
}
