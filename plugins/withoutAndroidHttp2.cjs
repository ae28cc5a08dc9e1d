const { withMainApplication } = require("expo/config-plugins");
const { addToOnCreate } = require("./onCreate.cjs");

const STATEMENT = `com.facebook.react.modules.network.NetworkingModule.setCustomClientBuilder {
      it.protocols(listOf(okhttp3.Protocol.HTTP_1_1))
    }`;

/**
 * Over HTTP/2 all calls share one connection, and an abort leaves it open. React Native gives OkHttp
 * no ping and no read timeout, so a connection that a router has dropped would take every retry for
 * minutes. Over HTTP/1.1 a retry gets another connection, and an abort closes the dead one.
 */
module.exports = function withoutAndroidHttp2(config) {
	return withMainApplication(config, (mod) => addToOnCreate(mod, STATEMENT));
};
