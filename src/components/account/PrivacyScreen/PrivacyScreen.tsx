import PolicyScreen from '../PolicyScreen/PolicyScreen';

export default function PrivacyScreen() {
    return <PolicyScreen policy="privacy" />;
}
