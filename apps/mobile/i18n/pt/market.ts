import { materialNames } from '@junk-market/domain/wording/materials/pt';
import type { Translation } from '../catalogue';

export const market: Translation<'market'> = {
  offline: 'Você está sem internet. Isto é o que ficou salvo neste aparelho.',
  update: {
    title: 'Atualize o app',
    required: 'Esta versão é antiga demais para este mercado. Seus rascunhos continuam salvos.',
    where: 'Baixe a nova versão no lugar onde você instalou o app.',
    advised: 'Algumas novidades só aparecem depois que você atualizar o app.',
    action: 'Atualizar',
  },
  gone: {
    title: 'Este anúncio não está mais aqui',
    message: 'Alguém pegou, foi cancelado ou venceu. As vendas concluídas estão no Histórico.',
  },
  notKept: {
    title: 'Este anúncio não está neste aparelho',
    message: 'Ele abre quando a internet voltar.',
  },
  refusal: {
    outOfRange: 'Este valor é grande ou pequeno demais',
    invalidField: 'Algo está faltando ou não é válido. Confira e tente de novo',
    malformedBody: 'O servidor não conseguiu ler isto. Tente de novo',
    serviceDown: 'Um serviço necessário não responde. Tente de novo',
    storeUnavailable: 'O servidor não consegue salvar agora. Tente de novo',
  },
  map: {
    zoomIn: 'Aproximar',
    zoomOut: 'Afastar',
    recentre: 'Centralizar o mapa',
    unavailable: 'Este aparelho não consegue mostrar o mapa.',
    group_one: '{{count}} anúncio aqui',
    group_many: '{{count}} anúncios aqui',
    group_other: '{{count}} anúncios aqui',
    metres: '{{metres}} m',
  },
  category: {
    paper: 'Papel',
    plastic: 'Plástico',
    metal: 'Metal',
    glass: 'Vidro',
    electronics: 'Eletrônicos',
    other: 'Outros',
  },
  material: materialNames,
};
