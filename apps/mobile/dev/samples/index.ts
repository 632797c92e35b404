export { SampleCharactersOffer } from "./SampleCharactersOffer";
