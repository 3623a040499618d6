export { createTemplateDatabase as default } from '../harness/templateDatabase';
