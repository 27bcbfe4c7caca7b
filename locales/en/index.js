import agenda from './agenda.json';
import backup from './backup.json';
import clients from './clients.json';
import common from './common.json';
import cutting from './cutting.json';
import design from './design.json';
import furniture from './furniture.json';
import inside from './inside.json';
import materials from './materials.json';
import measuring from './measuring.json';
import payments from './payments.json';
import presentation from './presentation.json';
import projects from './projects.json';
import quotes from './quotes.json';
import rooms from './rooms.json';
import scene from './scene.json';
import settings from './settings.json';
import subscription from './subscription.json';

export default {
  agenda,
  backup,
  clients,
  common,
  cutting,
  design,
  furniture,
  inside,
  materials,
  measuring,
  payments,
  presentation,
  projects,
  quotes,
  rooms,
  scene,
  settings,
  subscription,
};
