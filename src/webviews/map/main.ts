import 'leaflet/dist/leaflet.css';
import { connectToHost } from '../connectToHost';
import mapData from '../generated/mapData.json';
import './map.css';
import { MapPage } from './MapPage';
import { mapProtocol } from './protocol';

const container = document.body.appendChild(document.createElement('main'));
const sendMessage = connectToHost(mapProtocol, message =>
  page.handleMessage(message),
);
const page: MapPage = new MapPage(
  container,
  JSON.parse(mapData.json),
  sendMessage,
);
