import PolicyScreen from '../PolicyScreen/PolicyScreen';

export default function RulesScreen() {
    return <PolicyScreen policy="rules" />;
}
