export { default } from '@/components/eightCharacters/EightCharactersScreen/EightCharactersScreen';
