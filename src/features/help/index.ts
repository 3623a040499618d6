export { HelpHost, openHelp } from './components/HelpHost';
