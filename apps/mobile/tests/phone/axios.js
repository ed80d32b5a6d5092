// The real axios, over Node's sockets: React Native's XMLHttpRequest has no network under Jest.
const axios = require('axios/dist/node/axios.cjs');
const { phone } = require('./state');

const overHttp = axios.getAdapter('http');

axios.defaults.proxy = false;
axios.defaults.adapter = async (config) => {
  const requireNetwork = () => {
    if (!phone.online) throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
  };
  requireNetwork();
  const response = await overHttp(config);
  // The answer to a long poll that began before the network went is lost.
  requireNetwork();
  return response;
};

module.exports = axios;
