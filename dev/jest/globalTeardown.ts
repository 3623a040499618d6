export { dropTemplateDatabase as default } from '../harness/templateDatabase';
