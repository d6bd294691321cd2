export { default } from '@/components/compass/CompassScreen/CompassScreen';
