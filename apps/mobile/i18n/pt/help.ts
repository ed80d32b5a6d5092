import type { Translation } from '../catalogue';

export const help: Translation<'help'> = {
  title: 'Ajuda',
  search: 'Buscar na ajuda',
  found_one: '{{count}} resposta encontrada',
  found_many: '{{count}} respostas encontradas',
  found_other: '{{count}} respostas encontradas',
  nothing: {
    title: 'Nenhuma resposta tem essas palavras',
    message: 'Tente uma palavra simples, como “dinheiro” ou “cancelar”.',
  },
  topic: {
    operator: 'Deste mercado',
    seller: 'Vender',
    buyer: 'Coletar',
    everyone: 'Para todos',
  },
  contact: {
    title: 'Fale com uma pessoa',
    none: 'A administração do mercado ainda não informou um contato.',
    call: 'Ligar para a administração',
    write: 'Escrever para a administração',
  },
  faq: {
    sell: {
      question: 'Como vendo meus recicláveis?',
      answer:
        'No “Início”, toque em “Novo anúncio”. Tire uma foto, toque nos desenhos do que você tem e escolha o local e o horário. Catadores por perto mandam preços. Aceite um, e a pessoa vem, pesa e paga você.',
      words: 'começar anunciar publicar vender sucata ferro-velho lixo tralha',
    },
    cost: {
      question: 'Preciso pagar alguma coisa?',
      answer:
        'Não. É o catador que paga você. Para vender, nunca é preciso mandar dinheiro nem passar senha do banco ou do cartão. Se alguém pedir, denuncie.',
      words: 'grátis graça taxa custo custa comissão golpe',
    },
    weight: {
      question: 'Não sei quanto pesa',
      answer:
        'Dê um palpite ou toque em “Não sei”. O catador pesa na sua porta, e a nota usa esse peso.',
      words: 'quantidade quilo kilo kg estimativa',
    },
    choose: {
      question: 'Qual oferta eu escolho?',
      answer:
        'O maior preço vem primeiro. Veja também as estrelas, quantas vezes a pessoa compareceu e quantas cumpriu a oferta. Ninguém vem antes de você aceitar.',
      words: 'melhor proposta comparar escolher avaliação confiança',
    },
    highQuote: {
      question: 'Por que uma oferta alta tem um alerta?',
      answer:
        'É mais que o dobro do preço de costume. Há quem ofereça muito para ser escolhido e depois pague menos na porta. Veja antes o histórico do catador. A falta de alerta não é garantia: algumas coisas não têm preço de costume.',
      words: 'caro demais golpe isca',
    },
    noQuotes: {
      question: 'Ninguém mandou oferta',
      answer:
        'Seu anúncio fica aberto até o fim do horário da coleta, e depois você pode publicar de novo. Uma foto nítida, um horário maior e mais material ajudam.',
      words: 'sem ofertas esperando venceu expirou resposta',
    },
    door: {
      question: 'Como sei quem está na minha porta?',
      answer:
        'Você e o catador veem o mesmo código de quatro números. Peça para a pessoa dizer o código antes de abrir. Ninguém precisa entrar: dá para pesar do lado de fora.',
      words: 'seguro segurança estranho sozinha sozinho portão senha',
    },
    cheated: {
      question: 'A nota veio menor que a oferta. Estão me enganando?',
      answer:
        'A oferta é uma estimativa, e a nota usa o peso real. O app avisa quando um preço baixou ou um peso ficou longe do seu palpite. Veja se a balança começa no zero. Se a nota estiver errada, toque em “Contestar”. Se não houver acordo, toque em “Sem acordo” e fique com suas coisas.',
      words: 'menos errado roubo enganar golpe injusto conta',
    },
    paid: {
      question: 'Como eu recebo?',
      answer:
        'Depois que você confirma a nota, o catador paga em dinheiro, se for permitido, pelo seu QR code, ou com cartão, se você ativou. Só toque em “Recebi” quando o dinheiro estiver na sua mão ou no app do seu banco. Uma imagem no celular do catador não prova nada.',
      words: 'dinheiro receber pagamento pix transferência comprovante print',
    },
    late: {
      question: 'O catador não veio',
      answer:
        'Abra o anúncio e mande uma mensagem. Quando ele sair, você o vê no mapa. Você pode cancelar até ele chegar e publicar o anúncio de novo.',
      words: 'atrasado atraso demora esperando cadê faltou coletor',
    },
    notHere: {
      question: 'O app diz que o catador chegou, mas não há ninguém',
      answer:
        'Abra o anúncio e toque no botão que diz que ele não está aqui. Depois você pode esperar, combinar outro horário ou cancelar. Se o apartamento estiver errado, corrija junto ao endereço. Se ele desistir, toque em “Publicar de novo”, e perguntamos de novo a quem fez oferta.',
      words: 'chegada falsa apartamento número errado',
    },
    heavy: {
      question: 'E geladeira, pilhas ou coisas pesadas?',
      answer:
        'Toque em “Precisa carregar” e informe o andar. Não levante você. Deixe a geladeira inteira, porque o gás precisa ser retirado com segurança. Não abra pilhas nem baterias. Apague antes os dados de celulares e computadores.',
      words: 'escada elevador peso perigo máquina de lavar televisão tv',
    },
    address: {
      question: 'Quem vê meu endereço?',
      answer:
        'Só o catador da oferta que você aceitar, até a venda ser paga ou cancelada. Os outros veem seu nome, suas fotos e um ponto a até uns 300 metros.',
      words: 'privado privacidade casa localização telefone',
    },
    findWork: {
      question: 'Como acho serviço?',
      answer:
        'Abra “Perto”. Toque em um anúncio. Mande seu preço. Se escolherem você, o serviço aparece em “Hoje”.',
      words: 'começar trabalho comprar oferta cliente',
    },
    approval: {
      question: 'Por que estou aguardando aprovação?',
      answer:
        'Em alguns mercados a administração confere cada novo catador, porque ele vai à casa das pessoas. Ao definir sua área de trabalho, você faz o pedido. A lista de anúncios mostra a situação. Você também pode receber convite para um anúncio fora da sua área.',
      words: 'pedido aprovar recusado retirada convite',
    },
    emptyFeed: {
      question: 'Não aparece nenhum anúncio',
      answer:
        'Abra “Perfil”. Aumente “Até onde você vai”. Desligue “Pausar novos anúncios”. Veja se não deixou materiais de fora em “Perto”.',
      words: 'vazio nada área raio distância filtro',
    },
    ask: {
      question: 'Posso perguntar algo antes de fazer a oferta?',
      answer:
        'Sim. Abra o anúncio, toque em “Perguntar a quem vende” e escolha uma pergunta. A pessoa lê no próprio idioma. Todos os catadores veem a resposta, então cada pergunta é feita só uma vez.',
      words: 'pergunta molhado seco foto',
    },
    round: {
      question: 'Posso mudar a ordem das paradas?',
      answer:
        'Sim. Na lista de hoje, toque em “Ir aqui primeiro” em uma parada. A ordem sugerida começa de onde você está, se a localização estiver ligada. Sem localização, ou se for ao lado, toque em “Cheguei” sem iniciar o trajeto.',
      words: 'rota percurso primeiro carga',
    },
    rateCard: {
      question: 'Preciso digitar meus preços toda vez?',
      answer:
        'Não. Abra “Perfil” e depois “Meus preços”. Coloque uma vez o preço de cada material. As ofertas e as notas passam a usar esses preços.',
      words: 'tabela valor quilo rápido',
    },
    atTheDoor: {
      question: 'O que eu faço na coleta?',
      answer:
        'Toque em “Iniciar trajeto” ao sair. Toque em “Cheguei” na porta e diga o código de quatro números. Pese. Mande a nota. Quando confirmarem, pague.',
      words: 'passos balança peso dinheiro retirada',
    },
    wrongBill: {
      question: 'Enviei uma nota com erro',
      answer:
        'Abra o serviço e toque em “Corrigir a nota”. Se ela já foi confirmada, quem vende precisa aceitar a mudança. Dá para corrigir até pagar. Para descontar o peso do saco, toque em “Tirar o saco”.',
      words: 'erro preço peso mudar arrumar saco sacola tara',
    },
    cannotCome: {
      question: 'Não posso ir, ou não tem ninguém em casa',
      answer:
        'Abra o serviço e toque em “Não posso ir” ou, na porta, em “Ninguém em casa”. Depois combine outro horário. Quem vende vê quantas vezes você comparece. Só é possível avisar que não há ninguém em casa perto do horário da coleta.',
      words: 'atraso quebrou doente fechado não atende',
    },
    worse: {
      question: 'O material não é como na foto',
      answer:
        'Ponha na nota só o que você leva, com o peso real. Explique o motivo. Se não houver acordo, toque em “Sem acordo”. Você não paga nada até uma nota ser confirmada.',
      words: 'molhado sujo diferente menos contestar',
    },
    unacknowledged: {
      question: 'Paguei, mas quem vendeu não respondeu',
      answer:
        'Mande uma mensagem. Sem resposta, a venda entra no seu histórico 14 dias após a sua chegada, com a marca “Sem confirmação”. A pessoa ainda pode responder no recibo, e quem administra este mercado pode resolver.',
      words: 'recebido confirmar dinheiro esperar recibo',
    },
    paidByMistake: {
      question: 'Avisei que paguei por engano',
      answer:
        'Abra a coleta e toque em “Ainda não paguei”. Dá para fazer isso até o vendedor responder.',
      words: 'desfazer errado retirar',
    },
    paymentCode: {
      question: 'Posso receber por Pix?',
      answer:
        'Abra Perfil e depois “Como receber”. Adicione a imagem do seu QR code. No Brasil, na Índia e na Tailândia você também pode digitar a chave, e o código leva o valor exato. Depois de confirmar a nota, deixe o catador escanear do seu celular.',
      words: 'banco chave escanear transferência',
    },
    rounding: {
      question: 'Por que o valor em dinheiro é diferente da nota?',
      answer:
        'O dinheiro é arredondado para a menor moeda em uso. O recibo mostra a nota e o arredondamento. Por transferência ou cartão, o valor é exato.',
      words: 'arredondamento centavos troco',
    },
    tracking: {
      question: 'Quem vê onde eu estou?',
      answer:
        'Só a pessoa que você vai atender. Começa quando você toca em “Iniciar trajeto”. Para quando você toca em “Cheguei” ou volta atrás.',
      words: 'localização gps mapa bateria rastrear',
    },
    change: {
      question: 'Posso cancelar ou mudar o horário?',
      answer:
        'Sim. Quem vende pode cancelar até o catador chegar. O catador pode cancelar antes de sair. Com a oferta aceita, qualquer um dos dois pode pedir outro horário.',
      words: 'errei editar desistir remarcar dia hora',
    },
    notifications: {
      question: 'Como fico sabendo das novidades com o app fechado?',
      answer:
        'Em Perfil, toque em Permitir notificações e depois em Enviar um teste. No navegador do iPhone, toque primeiro em Compartilhar, depois em Adicionar à Tela de Início, e abra o app por lá. De qualquer jeito, tudo chega em Avisos.',
      words: 'notificação alerta aviso som silêncio instalar',
    },
    reach: {
      question: 'Como ligo ou escrevo para a outra pessoa?',
      answer:
        'Abra o serviço e entre na conversa para mandar texto ou uma foto. Toque em “Compartilhar meu número” para dar à outra pessoa os botões Ligar e WhatsApp até o serviço acabar. Você os vê quando ela compartilha o dela.',
      words: 'chat mensagem telefone celular ligação whatsapp zap imagem',
    },
    offline: {
      question: 'Funciona sem internet?',
      answer:
        'Você pode ver o que já foi carregado e escrever um anúncio. “Cheguei”, uma nota, uma mensagem e uma avaliação esperam no seu celular e vão sozinhas quando o app está aberto e há sinal. Se o serviço mudar nesse tempo, avisamos e o que você fez fica guardado. Para publicar, fazer oferta, aceitar ou pagar, precisa de internet.',
      words: 'offline sinal rede dados crédito wifi',
    },
    notice: {
      question: 'O que é a mensagem no topo da minha tela?',
      answer:
        'É um aviso da administração do mercado, por exemplo de um dia sem coleta. Toque em “Fechar” depois de ler.',
      words: 'aviso notícia comunicado megafone',
    },
    reading: {
      question: 'A letra está pequena, ou em outro idioma',
      answer:
        'Abra “Perfil” e depois “Idioma e tamanho da letra”. Você também pode ouvir as ofertas, as notas e estas respostas: toque no alto-falante.',
      words: 'aumentar maior fonte enxergar ler escutar voz português',
    },
    record: {
      question: 'O que conta na reputação de um catador?',
      answer:
        'Um serviço conta quando é pago. Cancelar, bloquear quem vende ou não ir conta como coleta perdida. Toda nota que recebe resposta conta, mesmo contestada ou sem acordo: baixar o preço, ou deixar de fora algo que a pessoa tem, descumpre a oferta. Se uma falta for injusta, peça a quem administra este mercado para retirá-la.',
      words: 'histórico pontuação compareceu falta injusta',
    },
    comment: {
      question: 'Uma avaliação ou um comentário é injusto',
      answer:
        'Toque na bandeira ao lado de um comentário para denunciá-lo. Quem administra este mercado pode removê-lo. O comentário de quem você bloqueia não aparece, mas as estrelas contam. Uma avaliação feita depois de ver a da outra parte não conta.',
      words: 'resenha vingança ameaça insulto apagar',
    },
    trouble: {
      question: 'Alguém me tratou mal ou me enganou',
      answer:
        'Toque no nome da pessoa e depois denuncie ou bloqueie. A denúncia vai para a administração do mercado. Se estiver em perigo, ligue primeiro para a polícia.',
      words: 'abuso reclamar reclamação denunciar grosseria ameaça golpe',
    },
    otherDevice: {
      question: 'Como uso minha conta em outro aparelho?',
      answer:
        'Abra “Perfil”, “Meus aparelhos” e “Adicionar um aparelho”. Leia ou digite o código no outro. Faça o mesmo para passar de um app de conversa para o navegador, ou para o app da tela de início.',
      words: 'segundo celular computador tablet chave senha',
    },
    lostPhone: {
      question: 'E se eu perder o celular?',
      answer:
        'Volte com o cartão de recuperação ou a chave de acesso, ou peça outro cartão à administração. Depois remova o celular perdido em “Perfil”, “Meus aparelhos”. Lá você pode criar hoje o cartão de recuperação.',
      words: 'roubado quebrado recuperar',
    },
    leave: {
      question: 'Como excluo minha conta?',
      answer:
        'Abra “Perfil” e depois “Meus dados”. Lá você também pode baixar seus dados. Seu perfil some na hora, e seus dados são apagados em até 30 dias.',
      words: 'excluir apagar deletar encerrar cópia privacidade',
    },
  },
  privacy: {
    kept: {
      title: 'O que fica guardado',
      text: 'Seu identificador de acesso, nome e foto, seu contato, se você informar, suas configurações e endereços salvos, e seus anúncios, fotos, ofertas, notas, pagamentos, mensagens e avaliações. Ficam guardados para o mercado funcionar, até você excluir sua conta. Um telefone que você compartilha fica guardado só até aquele serviço ser pago ou cancelado.',
    },
    seen: {
      title: 'Quem vê',
      text: 'Catadores por perto veem as fotos e os itens de um anúncio, o nome e a reputação de quem vende, e um ponto a até uns 300 metros. Só o catador escolhido recebe o endereço, até a venda ser paga ou cancelada. A administração do mercado pode ver uma venda para resolver um problema.',
    },
    location: {
      title: 'Sua localização',
      text: 'A localização de um catador vai só para quem está vendendo a ele, de “Iniciar trajeto” até ele chegar ou voltar atrás. Nenhum outro usuário vê de onde um catador sai. O local escondido dentro de uma foto é removido.',
    },
    services: {
      title: 'Outras empresas',
      text: 'Você entra pelo próprio mercado, que guarda o tipo de cada aparelho e o último uso. Google ou Apple só participam se você escolher. Se este mercado usar estes serviços, a Stripe cuida dos cartões e repasses, a Novu e a Expo entregam as notificações, a Couchbase guarda o banco de dados, e um serviço de mapas recebe os endereços que você busca e as áreas do mapa que você olha. O app não tem propaganda. No navegador, as notificações passam pelo fabricante dele, que não consegue lê-las.',
    },
    rights: {
      title: 'Sua cópia e a exclusão',
      text: 'Entre pelo app ou pelo navegador e abra “Perfil” e depois “Meus dados”. Lá você pode baixar seus dados ou pedir a exclusão. Seu perfil some na hora, e eles são apagados em até 30 dias. Quem negociou com você fica com os recibos, sem o seu nome.',
    },
  },
};
