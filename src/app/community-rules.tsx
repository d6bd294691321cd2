export { default } from '@/components/account/RulesScreen/RulesScreen';
