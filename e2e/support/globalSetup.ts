import { writeCameraFeed } from './cameraFeed';

export default writeCameraFeed;
