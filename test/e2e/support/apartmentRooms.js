// Designs the four rooms of apartment.spec.js in Portuguese. Each function starts in an empty room.
import { getCenter } from './designActions';
import {
  fillField,
  fillFields,
  findControl,
  goBack,
  tapButton,
  tapButtons,
  tapCheckbox,
  tapPoint,
  tapRadio,
  tapTab,
} from './previewActions';

/** Starts on the project or in the editor's menu of rooms. */
export async function addMeasuredRoom(page, name, [width, depth]) {
  await tapButton(page, 'Adicionar ambiente');
  await tapRadio(page, name);
  await tapButton(page, 'Salvar');
  await fillFields(page, {
    'Largura (parede do fundo)': width,
    'Profundidade (paredes laterais)': depth,
    'Pé-direito': '2620',
  });
  await tapButton(page, 'Salvar');
}

export async function designKitchen(page) {
  await tapButtons(page, 'Obstáculo', 'Coluna', 'Adicionar', 'Janela');
  await fillFields(page, { Largura: '900', Altura: '600' });
  await tapButtons(page, 'Adicionar', 'Ponto de gás', 'Adicionar', 'Fogão', 'Preencher');
  await tapCheckbox(page, 'Até o teto');
  await tapCheckbox(page, 'Micro-ondas');
  await tapButton(page, 'Adicionar');

  await tapPoint(page, await getCenter(findControl(page, 'button', /^6 Aéreo,/)));
  await tapButton(page, 'Opções');
  await tapTab(page, 'Materiais');
  await tapRadio(page, 'Todos');
  await tapRadio(findControl(page, 'radiogroup', 'Acabamento das frentes'), 'Amadeirado');
  await tapRadio(findControl(page, 'radiogroup', 'Padrão das frentes'), 'Carvalho');
  await tapRadio(page, 'Vidro com perfil de alumínio');
  await tapButtons(page, 'Salvar', '6 avisos', 'Pôr os 6 tamponamentos');
}

export async function designBathroom(page) {
  await tapButtons(page, 'Obstáculo', 'Esgoto', 'Adicionar');
  await tapTab(page, 'Móveis');
  await tapButtons(page, 'Gabinete suspenso', 'Adicionar', 'Espelheira');
}

export async function designBedroom(page) {
  await tapButtons(page, 'Adicionar módulo', 'Guarda-roupa de canto');
  await fillField(page, 'Largura', '2400');
  await tapButtons(page, 'Parede à esquerda', 'Adicionar módulo', 'Guarda-roupa');
  await fillField(page, 'Largura', '1600');
  await tapButtons(page, 'Peças', /^Vão 1 · Porta 1/);
  await tapCheckbox(page, 'Espelho colado na face');
  await tapButtons(page, 'Salvar', 'Interior');
  await fillField(page, 'Prat. sup.', '1750');

  await tapButtons(page, 'Voltar', 'Parede à esquerda', 'Obstáculo', 'Cama', 'Adicionar');
  await tapTab(page, 'Móveis');
  await tapButton(page, 'Cabeceira');
  await tapButtons(page, 'Adicionar', 'Mesa de cabeceira suspensa');
  await tapButtons(page, 'Adicionar', 'Mesa de cabeceira suspensa');
}

export async function designOffice(page) {
  await tapButtons(page, 'Adicionar módulo', 'Escrivaninha');
  await fillField(page, 'Largura', '1600');
  await tapButtons(page, 'Adicionar', 'Gaveteiro de mesa');
  await tapButtons(page, 'Adicionar', 'Prateleira flutuante');
  await tapButtons(page, 'Adicionar', 'Prateleira flutuante');
  await tapButtons(page, 'Adicionar', 'Estante', 'Interior', '+ Divisória');
  await fillField(page, 'Largura', '280');
  await tapButtons(page, 'Mais', 'Prateleiras: aumentar');
  await goBack(page);
}
