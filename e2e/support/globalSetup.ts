import { createTemplateDatabase, dropTemplateDatabase } from '../../dev/harness/templateDatabase';
import { buildPreview } from '../../dev/preview/previewServer';

export default async function setUpBrowserTests() {
  await buildPreview();
  await createTemplateDatabase();
  return dropTemplateDatabase;
}
