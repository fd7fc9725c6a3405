import type { PreviewDevice } from '../device';

const SWITCHES: Record<string, (device: PreviewDevice, isOn: boolean) => void> = {
  'Deny notifications': ({ pushGateway }, isOn) => {
    pushGateway.permission = isOn ? 'denied' : 'undetermined';
  },
  'Make notifications fail': ({ pushGateway }, isOn) => {
    pushGateway.isFailing = isOn;
  },
  'Deny the camera': ({ permissions }, isOn) => {
    permissions.cameraPermission = isOn ? 'denied' : 'granted';
  },
};

export function DeviceSwitches({ device }: { device: PreviewDevice }) {
  return (
    <ul>
      {Object.entries(SWITCHES).map(([label, applySwitch]) => (
        <li key={label}>
          <label>
            {label}
            <input type="checkbox" onChange={event => applySwitch(device, event.target.checked)} />
          </label>
        </li>
      ))}
    </ul>
  );
}
