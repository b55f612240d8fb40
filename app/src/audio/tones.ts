export {toneSamples} from '@jobsite/core/radio';
